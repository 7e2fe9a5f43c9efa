/** A Kalman filter over two unknowns, both in kcal: the energy stored in the body, and that spent a day. */
export interface EnergyEstimate {
  stored: number;
  spent: number;
  storedVariance: number;
  spentVariance: number;
  covariance: number;
}

/** Large enough that the first weigh-in alone sets the stored energy. */
const UNKNOWN_VARIANCE = 1e16;

export function createEnergyEstimate(spent: number, spentVariance: number): EnergyEstimate {
  return { stored: 0, spent, storedVariance: UNKNOWN_VARIANCE, spentVariance, covariance: 0 };
}

/** The prediction step: one day passes, on which `intakeKcal` was eaten. */
export function applyIntake(estimate: EnergyEstimate, intakeKcal: number, variance: number): EnergyEstimate {
  const { stored, spent, storedVariance, spentVariance, covariance } = estimate;
  return {
    ...estimate,
    stored: stored + intakeKcal - spent,
    storedVariance: storedVariance - 2 * covariance + spentVariance + variance,
    covariance: covariance - spentVariance,
  };
}

/** The update step: a weigh-in shows `storedKcal`. */
export function applyWeighIn(estimate: EnergyEstimate, storedKcal: number, variance: number): EnergyEstimate {
  const { stored, spent, storedVariance, spentVariance, covariance } = estimate;
  const innovation = storedKcal - stored;
  const storedGain = storedVariance / (storedVariance + variance);
  const spentGain = covariance / (storedVariance + variance);
  return {
    stored: stored + storedGain * innovation,
    spent: spent + spentGain * innovation,
    storedVariance: storedGain * variance,
    spentVariance: spentVariance - spentGain * covariance,
    covariance: spentGain * variance,
  };
}
