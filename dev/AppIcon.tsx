import iconUrl from '../assets/icon.svg?inline';

export function AppIcon({ size }: { size: number }) {
  return (
    <img className="app-icon" src={iconUrl} alt="" width={size} height={size} />
  );
}
