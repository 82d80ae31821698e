import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {
  ForgotPasswordScreen,
  SignInScreen,
  type SignedOutParams,
} from '../../features/auth';
import {NavigationRoot} from './NavigationRoot';
import {hideWhenCovered, STACK_OPTIONS} from './covered';

const Stack = createNativeStackNavigator<SignedOutParams>();

// Sign-in answers at any address and keeps it, so that a link opens afterwards.
const ADDRESSES = {
  screens: {
    SignIn: {path: '', alias: ['*']},
    ForgotPassword: 'forgot-password',
  },
};

export function SignedOutNavigator(): ReactElement {
  return (
    <NavigationRoot addresses={ADDRESSES}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={hideWhenCovered}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
