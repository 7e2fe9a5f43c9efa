import type { AppDriver } from './appDriver';

/** The ISO weekday of `TODAY`. */
export const THURSDAY = 4;

function getSetName(app: AppDriver, number: number): string {
  return app.t('workouts:sets.name.working', { number });
}

export async function fillSet(
  app: AppDriver,
  number: number,
  field: 'weightKg' | 'reps',
  text: string,
): Promise<void> {
  await app.fill(app.t(`workouts:sets.field.${field}`, { name: getSetName(app, number) }), text);
}

export async function toggleOption(app: AppDriver, name: string): Promise<void> {
  await app.page.getByRole('checkbox', { name }).first().click();
}

export async function tickSet(app: AppDriver, number: number): Promise<void> {
  await toggleOption(app, app.t('workouts:sets.done', { name: getSetName(app, number) }));
}
