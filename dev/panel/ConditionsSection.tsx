import { useStore } from 'zustand';
import { listOptionIds, SWITCH_LABELS } from '../previewOptions';
import type { PreviewStore } from '../previewStore';
import { SegmentedControl } from './SegmentedControl';

export function ConditionsSection({ store }: { store: PreviewStore }) {
  const state = useStore(store);
  return (
    <section>
      <h3>Simulate</h3>
      {listOptionIds(SWITCH_LABELS).map(id => (
        <label key={id} className="switch">
          {SWITCH_LABELS[id]}
          <input
            id={id}
            type="checkbox"
            role="switch"
            checked={state[id]}
            onChange={event => store.setState({ [id]: event.target.checked })}
          />
        </label>
      ))}
      <div className="field">
        <span aria-hidden>Text size</span>
        <SegmentedControl
          label="Text size"
          optionLabels={{ '100%': '100%', '200%': '200%' }}
          value={state.textSize}
          onChange={textSize => store.setState({ textSize })}
        />
      </div>
    </section>
  );
}
