import { AppIcon } from './AppIcon';

/** Takes the app's position while the app cannot run. */
export function Notice({ title, message }: { title: string; message: string }) {
  return (
    <main className="notice">
      <AppIcon size={72} />
      <h1>{title}</h1>
      <p>{message}</p>
    </main>
  );
}
