import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { type Insets, StyleSheet, type ViewStyle } from 'react-native';

const MIN_TARGET_DP = 48;

type Element = typeof screen.root;

function isControl({ type, props }: Element): boolean {
  if (typeof type !== 'string' || props.accessible === false) return false;
  return isType(type, 'TextInput') || props.onClick !== undefined || props.onPress !== undefined;
}

function isType(type: Element['type'], hostName: string): boolean {
  return String(type) === hostName;
}

function getText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getName(control: Element): string {
  const label = control.props['aria-label'] ?? control.props.accessibilityLabel;
  // Icon glyphs are characters of the private use area, which a screen reader cannot speak.
  return (label ?? getText(control)).replace(/\p{Co}/gu, '').trim();
}

function getInsets(hitSlop: number | Insets | undefined): Insets {
  if (typeof hitSlop !== 'number') return hitSlop ?? {};
  return { top: hitSlop, bottom: hitSlop, left: hitSlop, right: hitSlop };
}

function getLargestNumber(...values: unknown[]): number {
  return Math.max(0, ...values.filter((value) => typeof value === 'number'));
}

/** Nothing is laid out in Jest, so a control must declare its height. Its width may follow its text. */
function hasLargeTarget(control: Element): boolean {
  const style: ViewStyle = StyleSheet.flatten(control.props.style) ?? {};
  if (style.position === 'absolute' && style.top === 0 && style.bottom === 0) return true;

  const { top = 0, bottom = 0, left = 0, right = 0 } = getInsets(control.props.hitSlop);
  const height = getLargestNumber(style.height, style.minHeight) + top + bottom;
  const isWideEnough =
    typeof style.width !== 'number' || style.width + left + right >= MIN_TARGET_DP;

  return height >= MIN_TARGET_DP && isWideEnough;
}

function findViolations(control: Element): string[] {
  const name = getName(control);
  const role = control.props.role ?? control.props.accessibilityRole;
  const violations = [];

  if (!role && !isType(control.type, 'TextInput')) violations.push(`"${name}" has no role`);
  if (!name) violations.push(`A control with role ${role} has no label`);
  if (!hasLargeTarget(control)) {
    violations.push(`"${name}" declares no ${MIN_TARGET_DP} dp target with minHeight and hitSlop`);
  }
  return violations;
}

/** Checks that every control on screen has a role, a label and a 48 dp touch target. */
export function expectAccessibleControls(): void {
  const controls = screen.UNSAFE_root.findAll(
    (element: Element) => isControl(element) && !isHiddenFromAccessibility(element),
  );

  expect(controls.length).toBeGreaterThan(0);
  expect(controls.flatMap(findViolations)).toEqual([]);
}
