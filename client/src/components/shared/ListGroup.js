import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card of `ListRow` or `SwitchRow` children with dividers between them. */
export function ListGroup({ children, style }) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0 },
});
