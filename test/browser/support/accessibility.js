import { AxeBuilder } from '@axe-core/playwright';

const FAILING_IMPACTS = ['serious', 'critical'];

/** One line for each element on `page` with a serious or critical axe violation. */
export const listAccessibilityViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};
