import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { COLOR_PALETTES, type ColorPalette } from '@home-care-clock/domain';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { ActionSections } from './action-sections';
import { ConditionSections } from './condition-sections';
import { PhoneFrame } from './phone-frame';
import { TestLoginSection } from './test-login-section';
import './control-panel.css';

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(COLOR_PALETTES.light).map(([name, lightColor]) => [
    `--${name}`,
    `light-dark(${lightColor}, ${COLOR_PALETTES.dark[name as keyof ColorPalette]})`,
  ]),
);

export function ControlPanel(): ReactElement {
  useFonts({ IBMPlexMono_400Regular, Inter_400Regular, Inter_600SemiBold });
  return (
    <main className="panel-page" style={COLOR_VARIABLES}>
      <PhoneFrame />
      <div className="panel-sections">
        <h1>Phone controls</h1>
        <TestLoginSection />
        <ConditionSections />
        <ActionSections />
      </div>
    </main>
  );
}
