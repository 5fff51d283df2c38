import type { ReactElement } from 'react';

interface ActionButtonsProps {
  /** The handler of each button, by its caption. */
  actions: Record<string, () => void>;
}

export function ActionButtons({ actions }: ActionButtonsProps): ReactElement {
  return (
    <div className="panel-row">
      {Object.entries(actions).map(([caption, runAction]) => (
        <button key={caption} type="button" className="panel-option" onClick={runAction}>
          {caption}
        </button>
      ))}
    </div>
  );
}
