import { CodeSignInScreen } from "../../components/auth/CodeSignInScreen";
import { ConfirmEmailScreen } from "../../components/auth/ConfirmEmailScreen";
import { CorrectEmailScreen } from "../../components/auth/CorrectEmailScreen";
import { PasswordResetScreen } from "../../components/auth/PasswordResetScreen";
import { TokenRevoker } from "../../components/auth/TokenRevoker";
import { WelcomeScreen } from "../../components/auth/WelcomeScreen";

/** @type {import("../routes").Feature} */
export const authFeature = {
  screens: [
    { name: "Welcome", component: WelcomeScreen, isModal: true },
    { name: "CodeSignIn", component: CodeSignInScreen },
    { name: "PasswordReset", component: PasswordResetScreen },
    { name: "ConfirmEmail", component: ConfirmEmailScreen },
    { name: "CorrectEmail", component: CorrectEmailScreen },
  ],
  Overlay: TokenRevoker,
};
