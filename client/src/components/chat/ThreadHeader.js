import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useDialer } from "../../hooks/useDialer";
import { useOpenViewing } from "../../hooks/useOpenViewing";
import { colors } from "../../theme/theme";
import { useBlockUser } from "../safety/useBlockUser";
import { ActionMenu } from "../shared/ActionMenu";
import { Icon } from "../shared/Icon";
import { IconButton } from "../shared/IconButton";
import { ListingRow } from "../shared/ListingRow";
import { ScreenHeader } from "../shared/ScreenHeader";

const SHORT_WINDOW_HEIGHT = 700;

/** On a short phone, the pinned listing and the keyboard together leave no room for messages. */
function useHasRoomForListing() {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { height } = useWindowDimensions();
  return !isKeyboardVisible || height > SHORT_WINDOW_HEIGHT;
}

function useThreadActions({ otherParty, viewingRequest, restriction, blockedByCaller }) {
  const navigation = useNavigation();
  const openViewing = useOpenViewing();
  const { confirmBlock, confirmUnblock } = useBlockUser();
  const { id, firstName: name } = otherParty;

  const viewingAction = {
    label: "Open viewing request",
    icon: "calendar",
    onPress: () => openViewing(viewingRequest.id),
  };
  const reportAction = {
    label: `Report ${name}`,
    icon: "flag",
    onPress: () => navigation.navigate("Report", { targetType: "user", targetId: id }),
  };
  const blockAction = blockedByCaller
    ? { label: `Unblock ${name}`, icon: "user-check", onPress: () => confirmUnblock({ id, name }) }
    : {
        label: `Block ${name}`,
        icon: "slash",
        destructive: true,
        onPress: () => confirmBlock({ id, name }),
      };

  return [
    ...(viewingRequest ? [viewingAction] : []),
    ...(restriction === "recipient_deleted" ? [] : [reportAction, blockAction]),
  ];
}

/** The other party's name, the call and menu buttons, and the pinned listing. */
export function ThreadHeader({ thread }) {
  const navigation = useNavigation();
  const dialNumber = useDialer();
  const actions = useThreadActions(thread);
  const hasRoomForListing = useHasRoomForListing();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { listing, otherParty, phone } = thread;
  const linkProps = listing.availability === "available" && {
    trailing: <Icon name="chevron-right" color={colors.placeholder} />,
    onPress: () => navigation.navigate("ListingDetail", { listingId: listing.id }, { pop: true }),
  };

  return (
    <>
      <ScreenHeader
        title={otherParty.firstName}
        iconActions={
          <>
            {phone ? (
              <IconButton
                icon="phone"
                label={`Call ${otherParty.firstName}`}
                onPress={() => dialNumber(phone)}
              />
            ) : null}
            {actions.length > 0 && (
              <IconButton
                icon="more-vertical"
                label="More options"
                onPress={() => setIsMenuVisible(true)}
              />
            )}
          </>
        }
      >
        {hasRoomForListing && <ListingRow listing={listing} {...linkProps} />}
      </ScreenHeader>
      <ActionMenu
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={`Chat with ${otherParty.firstName}`}
        actions={actions}
      />
    </>
  );
}
