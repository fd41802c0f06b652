import { AppText } from "../shared/AppText";
import { Card } from "../shared/Card";

export function SectionCard({ title, children }) {
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
