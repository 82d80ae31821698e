import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {SignInScreen} from '../../features/auth';
import {Addressed} from './Addressed';
import {hideWhenCovered, STACK_OPTIONS} from './covered';

const Stack = createNativeStackNavigator();

// Sign-in answers at any address and keeps it, so that a link opens afterwards.
const ADDRESSES = {screens: {SignIn: {path: '', alias: ['*']}}};

export function SignedOutNavigator(): ReactElement {
  return (
    <Addressed addresses={ADDRESSES}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={hideWhenCovered}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </Addressed>
  );
}
