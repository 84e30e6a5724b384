import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SetPasswordScreen } from '../screens/auth/SetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';

export type AuthRoutes = {
  SignIn: undefined;
  PasswordReset: { email: string };
  /** email is set when a reset has just been requested for it. */
  SetPassword: { source: 'invitation' | 'reset' | 'link'; token?: string; email?: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

const AuthStack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator() {
  return (
    <AuthStack.Navigator screenOptions={{ headerShown: false }}>
      <AuthStack.Screen name="SignIn" component={SignInScreen} />
      <AuthStack.Screen name="PasswordReset" component={PasswordResetScreen} />
      <AuthStack.Screen name="SetPassword" component={SetPasswordScreen} />
    </AuthStack.Navigator>
  );
}
