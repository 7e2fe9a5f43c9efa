import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import type { FakeSurfaces } from '../fakeSurfaces';

const ACTIONS = [
  { label: 'Add 250 ml', fields: { kind: 'addWater', ml: 250 } },
  { label: 'Log 70 kg', fields: { kind: 'logWeight', kg: 70 } },
  { label: 'Photograph a meal', fields: { kind: 'openScreen', screen: 'photo' } },
  { label: 'Ask about protein', fields: { kind: 'askCoach', text: 'How much protein is left?' } },
];

export function SurfacesSection({ surfaces }: { surfaces: FakeSurfaces }): ReactNode {
  const { snapshot, banner } = useStore(surfaces.state);
  const cards = snapshot?.days[0]?.cards ?? snapshot?.fallbackCards;
  const failureText = snapshot?.outcomes.at(-1)?.failureText;
  return (
    <PanelSection title="Widgets, Siri and watch">
      {cards && (
        <PanelNote>
          {Object.values(cards)
            .map(({ summary }) => summary)
            .join(' · ')}
        </PanelNote>
      )}
      {banner && <PanelNote>Live activity: {banner.title}</PanelNote>}
      {ACTIONS.map(({ label, fields }) => (
        <PanelButton key={label} label={label} onPress={() => surfaces.sendAction(fields)} />
      ))}
      {failureText !== undefined && <PanelNote>{failureText}</PanelNote>}
    </PanelSection>
  );
}
