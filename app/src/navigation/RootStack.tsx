import {
  createStackNavigator,
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useMe } from '@/shared/queries/me';
import { useAppSelector } from '@/shared/redux/store';
import { layout } from '@/view/assets/styles';
import { OrderFlow } from '@/view/features/Order';
import { TopUpFlow } from '@/view/features/TopUp';
import { CartReviewScreen } from '@/view/screens/CartReview';
import { DeadLinkScreen } from '@/view/screens/DeadLink';
import { DeleteAccountScreen } from '@/view/screens/DeleteAccount';
import { FeedbackScreen } from '@/view/screens/Feedback';
import { FeeIntroScreen } from '@/view/screens/FeeIntro';
import { MenuItemFormScreen } from '@/view/screens/MenuItemForm';
import { MerchantPageScreen } from '@/view/screens/MerchantPage';
import { MerchantProfileScreen } from '@/view/screens/MerchantProfile';
import { MerchantSetupScreen } from '@/view/screens/MerchantSetup';
import { OrderTrackingScreen } from '@/view/screens/OrderTracking';
import { PastOrdersScreen } from '@/view/screens/PastOrders';
import { PersonalDetailsScreen } from '@/view/screens/PersonalDetails';
import { RoleChoiceScreen } from '@/view/screens/RoleChoice';
import { ScanCodeScreen } from '@/view/screens/ScanCode';
import { StatementScreen } from '@/view/screens/Statement';
import { TownPromptScreen } from '@/view/screens/TownPrompt';
import { WebPageScreen } from '@/view/screens/WebPage';
import { WelcomeScreen } from '@/view/screens/Welcome';
import { KEEPS_PLACE_BENEATH, screenLayout } from './coveredScreens';
import { needsSetup } from './linking';
import { ConsumerTabs, MerchantTabs } from './Tabs';
import type { StackParams } from './types';

const Stack = createStackNavigator<StackParams>();

function useScreenOptions(): StackNavigationOptions {
  return {
    ...TransitionPresets.SlideFromRightIOS,
    animation: useReducedMotion() ? 'none' : 'slide_from_right',
    headerShown: false,
    // Without this a browser grows the card to fit its content, and nothing scrolls.
    cardStyle: layout.fill,
  };
}

export function RootStack() {
  const stage = useAppSelector(state => state.session.stage);
  const screenOptions = useScreenOptions();
  if (stage === 'member') {
    return (
      <OrderFlow>
        <TopUpFlow>
          <MemberStack />
        </TopUpFlow>
      </OrderFlow>
    );
  }
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      {stage === 'choosingRole' ? (
        <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}

function MemberStack() {
  const me = useMe();
  const { role, merchantId } = me;
  const [beganWithSetup] = useState(needsSetup(me));

  return (
    <Stack.Navigator screenOptions={useScreenOptions()} screenLayout={screenLayout}>
      {role === 'consumer' && (
        <>
          <Stack.Screen name="ConsumerTabs" component={ConsumerTabs} />
          <Stack.Screen name="MerchantPage" component={MerchantPageScreen} />
          <Stack.Screen name="CartReview" component={CartReviewScreen} />
          <Stack.Screen name="TownPrompt" component={TownPromptScreen} />
        </>
      )}
      {needsSetup(me) && <Stack.Screen name="MerchantSetup" component={MerchantSetupScreen} />}
      {merchantId !== null && (
        <>
          {/* When set-up ends its screen leaves the stack, which falls back on its first route. */}
          {beganWithSetup && <Stack.Screen name="FeeIntro" component={FeeIntroScreen} />}
          <Stack.Screen name="MerchantTabs" component={MerchantTabs} />
          <Stack.Screen name="MerchantProfile" component={MerchantProfileScreen} />
          <Stack.Screen name="MenuItemForm" component={MenuItemFormScreen} />
          <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
          <Stack.Screen name="PastOrders" component={PastOrdersScreen} />
          <Stack.Screen name="Statement" component={StatementScreen} />
        </>
      )}
      <Stack.Screen
        name="OrderTracking"
        component={OrderTrackingScreen}
        options={KEEPS_PLACE_BENEATH}
      />
      <Stack.Screen name="WebPage" component={WebPageScreen} />
      <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="DeadLink" component={DeadLinkScreen} />
    </Stack.Navigator>
  );
}
