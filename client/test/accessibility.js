import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

const MIN_TARGET_SIZE = 44;

const isHostElement = (node) => typeof node.type === "string";
const isTextInput = (element) => element.type === "TextInput";
const getStyle = (element) => StyleSheet.flatten(element.props.style) ?? {};

/** Returns the host elements that a user can press or type into. */
export function getControls() {
  return screen.UNSAFE_root.findAll(
    (node) =>
      isHostElement(node) &&
      (isTextInput(node) || Boolean(node.props.onClick)) &&
      !isHiddenFromAccessibility(node),
  );
}

/** Returns one line for each of role, name and 44-point target that `control` lacks. */
export function findControlViolations(control) {
  const { props } = control;
  const role = isTextInput(control) ? "text input" : (props.role ?? props.accessibilityRole);
  const name = getAccessibleName(control);
  const { width = MIN_TARGET_SIZE } = getStyle(control);
  const height = calculateMinHeight(control);

  return [
    !role && `"${name}" has no role`,
    !name && `A ${role} has no name`,
    width < MIN_TARGET_SIZE && `"${name}" is ${width} points wide`,
    height < MIN_TARGET_SIZE && `"${name}" is ${height} points high`,
  ].filter(Boolean);
}

function getAccessibleName(node) {
  if (typeof node === "string") return node;
  if (isHiddenFromAccessibility(node)) return "";
  const label = node.props.accessibilityLabel ?? node.props["aria-label"];
  return label ?? getHostChildren(node).map(getAccessibleName).join(" ").trim();
}

function getHostParent({ parent }) {
  return isHostElement(parent) ? parent : getHostParent(parent);
}

function getHostChildren(element) {
  return element.children.flatMap((child) =>
    typeof child === "string" || isHostElement(child) ? [child] : getHostChildren(child),
  );
}

// Jest has no layout engine, so this is the lower bound that the styles guarantee.
function calculateMinHeight(element) {
  const style = getStyle(element);
  if (typeof style.height === "number") return style.height;
  // The height of a photo follows the width of the screen.
  if (style.aspectRatio) return Infinity;
  const fillsParent = style.position === "absolute" && style.top === 0 && style.bottom === 0;
  if (fillsParent) return calculateMinHeight(getHostParent(element));

  const { padding = 0, paddingVertical = padding, borderWidth = 0, minHeight = 0 } = style;
  const { paddingTop = paddingVertical, paddingBottom = paddingVertical } = style;
  const frameHeight = paddingTop + paddingBottom + 2 * borderWidth;
  return Math.max(minHeight, frameHeight + calculateContentHeight(element, style));
}

function calculateContentHeight(element, { fontSize = 0, lineHeight = fontSize, ...style }) {
  if (element.type === "Text" || isTextInput(element)) return lineHeight;

  const heights = getHostChildren(element)
    .filter((child) => getStyle(child).position !== "absolute")
    .map(calculateMinHeight);
  if (style.flexDirection === "row" || heights.length === 0) return Math.max(0, ...heights);
  return heights.reduce((total, height) => total + (style.gap ?? 0) + height);
}
