import { MS_PER_MINUTE } from '@dayring/core/time/localDate';
import dayjs from 'dayjs';
import { partition } from 'es-toolkit';
import { Fragment, type ReactNode, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { PanelButton, PanelNote, PanelSection } from './PanelControls';
import type { FakeServices } from '../fakeServices';

const SHOWN_DELIVERED_COUNT = 3;

export function NotificationsSection({ services }: { services: FakeServices }): ReactNode {
  const { clock, notifications } = services;
  const now = useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(clock.getNow() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
  const [delivered, pending] = partition(
    useStore(notifications.state).notifications,
    ({ fireAt }) => fireAt <= now,
  );
  const [next] = pending;

  return (
    <PanelSection title="Notifications">
      <PanelNote>
        {pending.length} pending{next && `. Next: ${dayjs(next.fireAt).format('ddd HH:mm')}, ${next.title}`}
      </PanelNote>
      {next && (
        <PanelButton
          label="Skip to the next"
          onPress={() => clock.setNow(Math.ceil(next.fireAt / MS_PER_MINUTE) * MS_PER_MINUTE)}
        />
      )}
      {delivered.slice(-SHOWN_DELIVERED_COUNT).map(({ id, fireAt, title, body, hasWaterAction }) => (
        <Fragment key={`${id}/${fireAt}`}>
          <PanelNote>{`${dayjs(fireAt).format('HH:mm')} ${title}\n${body}`}</PanelNote>
          <PanelButton label="Tap" onPress={() => notifications.respond(id, 'open')} />
          {hasWaterAction && (
            <PanelButton label="Add a glass" onPress={() => notifications.respond(id, 'addWater')} />
          )}
        </Fragment>
      ))}
    </PanelSection>
  );
}
