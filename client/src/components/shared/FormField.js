import { useContext, useImperativeHandle, useRef } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { ScrollToFieldContext } from "./FormScrollView";
import { TextField } from "./TextField";

/**
 * Binds an input to react-hook-form. `component` (default `TextField`) is any input that takes
 * `value`, `onChange` and `error`; the remaining props go to it. When a submit fails, the first
 * invalid field is scrolled into view and, if it is a text input, focused.
 */
export function FormField({
  control,
  name,
  rules,
  component: Input = TextField,
  style,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref: registerFocusTarget, value, onChange, onBlur } = field;
  const scrollToField = useContext(ScrollToFieldContext);
  const containerRef = useRef(null);
  const inputRef = useRef(null);

  useImperativeHandle(registerFocusTarget, () => ({
    focus() {
      scrollToField?.(containerRef.current);
      inputRef.current?.focus();
    },
  }));

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <Input
        ref={inputRef}
        value={value}
        onChange={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        {...inputProps}
      />
    </View>
  );
}
