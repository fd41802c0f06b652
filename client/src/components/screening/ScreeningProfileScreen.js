import { useAuth } from "../../context/AuthContext";
import { useScreeningProfile } from "../../hooks/useScreening";
import { colors } from "../../theme/theme";
import { FormSkeleton } from "../shared/FormSkeleton";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { ScreeningForm } from "./ScreeningForm";

/** The request form opens this screen with `isRequired`, and is returned to after the save. */
export function ScreeningProfileScreen({ route }) {
  const { isSignedIn } = useAuth();
  const query = useScreeningProfile();
  const isRequired = Boolean(route.params?.isRequired);

  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader title="Screening profile" />
      {isSignedIn ? (
        <QueryContent query={query} skeleton={<FormSkeleton />}>
          {(screening) => <ScreeningForm screening={screening} isRequired={isRequired} />}
        </QueryContent>
      ) : (
        <SignedOutState
          icon="shield"
          title="Tell providers who is coming"
          message="Sign in to see your screening profile and background check."
        />
      )}
    </Screen>
  );
}
