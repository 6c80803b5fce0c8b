import { AxeBuilder } from '@axe-core/playwright';

const FAILING_IMPACTS = ['serious', 'critical'];

/** One line for each element on `page` with a serious or critical axe violation. */
export const listAccessibilityViolations = async (page) => {
  // The app has no frames, so axe can finish in `page` instead of opening another.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};
