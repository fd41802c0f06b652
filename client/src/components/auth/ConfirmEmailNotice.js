import { useNavigation } from "@react-navigation/native";
import { useAuth } from "../../context/AuthContext";
import { Notice } from "../shared/Notice";

/** Asks for confirmation of the address; renders nothing for a guest or a confirmed address. */
export function ConfirmEmailNotice({ style }) {
  const navigation = useNavigation();
  const { profile } = useAuth();
  if (!profile || profile.emailConfirmed) return null;

  return (
    <Notice
      tone="warning"
      icon="mail"
      title="Confirm your email"
      message="Protect your account and get updates by email."
      actionLabel="Confirm"
      onAction={() => navigation.navigate("ConfirmEmail")}
      style={style}
    />
  );
}
