import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../../theme/theme";
import { Skeleton } from "./Skeleton";
import { SkeletonGroup } from "./SkeletonGroup";

const FIELD_COUNT = 5;

/** The loading layout of a form: labels above inputs. */
export function FormSkeleton() {
  return (
    <SkeletonGroup style={styles.form}>
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="35%" />
          <Skeleton height={sizes.control} borderRadius={radius.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: spacing.xl, padding: spacing.gutter, overflow: "hidden" },
  field: { gap: spacing.sm },
});
