import { AccountScreen } from '../../screens/account/AccountScreen';
import { PasswordResetScreen } from '../../screens/account/PasswordResetScreen';
import { SignInAddressScreen } from '../../screens/account/SignInAddressScreen';
import { SignInCodeScreen } from '../../screens/account/SignInCodeScreen';
import { SignInPasskeyScreen } from '../../screens/account/SignInPasskeyScreen';
import { SignInPasswordScreen } from '../../screens/account/SignInPasswordScreen';
import { SignInScreen } from '../../screens/account/SignInScreen';

export const accountRoutes = {
  SignIn: SignInScreen,
  SignInAddress: SignInAddressScreen,
  SignInCode: SignInCodeScreen,
  SignInPassword: SignInPasswordScreen,
  SignInPasskey: SignInPasskeyScreen,
  PasswordReset: PasswordResetScreen,
};

export const accountSettingsRoutes = { Account: AccountScreen };
