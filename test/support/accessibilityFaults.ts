import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function isControl({ type, props }): boolean {
  if (typeof type !== 'string' || props.accessible === false) return false;
  return type === 'TextInput' || Boolean(props.onClick || props.onAccessibilityAction);
}

/** VoiceOver cannot reach a control inside another accessible element. */
function hasAccessibleAncestor({ parent }): boolean {
  if (!parent) return false;
  return (
    (typeof parent.type === 'string' && parent.props.accessible) || hasAccessibleAncestor(parent)
  );
}

function describeFault(control): string | null {
  const { props } = control;
  const name = props['aria-label'] ?? props.accessibilityLabel;
  const role = control.type === 'TextInput' ? 'input' : (props.role ?? props.accessibilityRole);
  const { checked, selected } = props.accessibilityState ?? {};
  const { text, now } = props.accessibilityValue ?? {};
  const value = props['aria-valuetext'] ?? text ?? now;

  if (!name) return `${role ?? 'control'} has no name`;
  if (!role) return `${name} has no role`;
  if (CHECKABLE_ROLES.includes(role) && checked === undefined)
    return `${name} has no checked state`;
  if (role === 'tab' && selected === undefined) return `${name} has no selected state`;
  if (role === 'adjustable' && value === undefined) return `${name} has no value`;
  if (hasAccessibleAncestor(control)) return `${name} is inside an accessible element`;
  return null;
}

/** Describes each rendered control that a screen reader cannot reach or announce in full. */
export function listAccessibilityFaults(): string[] {
  return screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control))
    .flatMap((control) => describeFault(control) ?? []);
}
