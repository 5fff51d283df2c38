import { type ReactElement, useState } from 'react';

import { PanelSection } from './panel-section';
import { TEST_LOGINS, TEST_PASSWORD } from '../test-logins';

const ROWS = [
  ...Object.values(TEST_LOGINS).map(({ email, description }) => ({ text: email, description })),
  { text: TEST_PASSWORD, description: 'Password of every account' },
];

export function TestLoginSection(): ReactElement {
  const [copiedText, setCopiedText] = useState<string>();

  async function copyText(text: string): Promise<void> {
    await navigator.clipboard.writeText(text);
    setCopiedText(text);
  }

  return (
    <PanelSection title="Test logins" hint={copiedText ? `Copied ${copiedText}` : 'Click to copy.'}>
      <div>
        {ROWS.map(({ text, description }) => (
          <button key={text} type="button" className="panel-login" onClick={() => copyText(text)}>
            <code>{text}</code>
            <span>{description}</span>
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
