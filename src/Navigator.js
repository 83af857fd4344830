import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import { useBusinessSetup } from './Component/Business/useBusinessSetup';
import LaunchScreen from './Component/Launch/LaunchScreen';
import NotificationOpener from './Component/Notifications/NotificationOpener';
import { useOpenRequest } from './Component/Notifications/useOpenRequest';
import HomeTimerBar from './Component/TimeLog/Control/HomeTimerBar';
import BottomBar from './Control/BottomBar';
import { useNavigationTheme } from './Hooks/useNavigationTheme';
import {
  selectIsAdmin,
  selectIsSessionReady,
  selectSessionStatus,
} from './Redux/selectors';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

// A screen is required when it first opens, which keeps its modules out of start-up.
// Each tab is `{ name, icon, getComponent, isAdminOnly }`.
const TABS = [
  {
    name: 'Tickets',
    icon: 'clipboard-text-outline',
    getComponent: () => require('./Component/Tickets/TicketListScreen').default,
  },
  {
    name: 'Schedule',
    icon: 'calendar-outline',
    getComponent: () => require('./Component/Schedule/ScheduleScreen').default,
  },
  {
    name: 'Timesheet',
    icon: 'clock-outline',
    getComponent: () =>
      require('./Component/Timesheet/TimesheetScreen').default,
  },
  {
    name: 'Money',
    icon: 'cash-multiple',
    getComponent: () => require('./Component/Money/MoneyScreen').default,
    isAdminOnly: true,
  },
  {
    name: 'Profile',
    icon: 'account-circle-outline',
    getComponent: () => require('./Component/Profile/ProfileScreen').default,
  },
];

const SIGNED_OUT_SCREENS = {
  SignIn: () => require('./Component/SignIn/SignInScreen').default,
  SignInCode: () => require('./Component/SignIn/SignInCodeScreen').default,
};

const TEMPORARY_PASSWORD_SCREENS = {
  ChoosePassword: () =>
    require('./Component/SignIn/ChoosePasswordScreen').default,
};

const USER_SCREENS = {
  // Tickets
  TicketDetail: () =>
    require('./Component/TicketDetail/TicketDetailScreen').default,
  NewTicket: () => require('./Component/TicketForm/NewTicketScreen').default,
  EditTicket: () => require('./Component/TicketForm/EditTicketScreen').default,
  DuplicateTicket: () =>
    require('./Component/Tickets/DuplicateTicketScreen').default,
  Note: () => require('./Component/Notes/NoteScreen').default,
  // Customers
  Customer: () => require('./Component/Customers/CustomerScreen').default,
  EditCustomer: () =>
    require('./Component/Customers/EditCustomerScreen').default,
  // Replies
  Reply: () => require('./Component/Reply/ReplyScreen').default,
  // Attachments
  Camera: () => require('./Component/Attachments/CameraScreen').default,
  PhotoViewer: () =>
    require('./Component/Attachments/PhotoViewerScreen').default,
  // Time
  TimeLog: () => require('./Component/TimeLog/TimeLogScreen').default,
  Timer: () => require('./Component/TimeLog/TimerScreen').default,
  TimeEntry: () => require('./Component/TimeLog/TimeEntryScreen').default,
  TimesheetDay: () =>
    require('./Component/Timesheet/TimesheetDayScreen').default,
  // Parts and quotes
  Parts: () => require('./Component/Parts/PartsScreen').default,
  NewQuote: () => require('./Component/Quotes/NewQuoteScreen').default,
  Quote: () => require('./Component/Quotes/QuoteScreen').default,
  // Money
  Payment: () => require('./Component/Payment/PaymentScreen').default,
  PaymentDetail: () =>
    require('./Component/Payment/PaymentDetailScreen').default,
  Invoice: () => require('./Component/Invoice/InvoiceScreen').default,
  // Profile
  Signature: () => require('./Component/Profile/SignatureScreen').default,
  Devices: () => require('./Component/Profile/DevicesScreen').default,
  ChangePassword: () =>
    require('./Component/Profile/ChangePasswordScreen').default,
  // Notifications and sync
  Notifications: () =>
    require('./Component/Notifications/NotificationListScreen').default,
  NotificationSettings: () =>
    require('./Component/Notifications/NotificationSettingsScreen').default,
  Sync: () => require('./Component/Sync/SyncScreen').default,
};

const ADMIN_SCREENS = {
  // Customers
  MergeCustomer: () =>
    require('./Component/Customers/MergeCustomerScreen').default,
  // Team and business
  Users: () => require('./Component/Users/UserListScreen').default,
  User: () => require('./Component/Users/UserScreen').default,
  NewUser: () => require('./Component/Users/NewUserScreen').default,
  EditUser: () => require('./Component/Users/EditUserScreen').default,
  Business: () => require('./Component/Business/BusinessScreen').default,
  PriceList: () => require('./Component/Parts/PriceListScreen').default,
  AuditLog: () => require('./Component/Audit/AuditLogScreen').default,
  Import: () => require('./Component/Import/ImportScreen').default,
  // Mailbox
  Mailbox: () => require('./Component/Mailbox/MailboxScreen').default,
  SetAsideMail: () => require('./Component/Mailbox/SetAsideMailScreen').default,
  BlockedSenders: () =>
    require('./Component/Mailbox/BlockedSendersScreen').default,
  SavedReplies: () => require('./Component/Reply/SavedReplyListScreen').default,
  SavedReply: () => require('./Component/Reply/SavedReplyScreen').default,
  // Money and payroll
  UnpaidInvoices: () =>
    require('./Component/Money/UnpaidInvoicesScreen').default,
  UninvoicedWork: () =>
    require('./Component/Money/UninvoicedWorkScreen').default,
  CashEntries: () => require('./Component/Money/CashEntriesScreen').default,
  Export: () => require('./Component/Money/ExportScreen').default,
  Payroll: () => require('./Component/Timesheet/PayrollScreen').default,
  PayrollTimesheet: () =>
    require('./Component/Timesheet/TimesheetScreen').default,
};

// FlashList mounts every row unless its screen has a bounded height.
const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const TAB_OPTIONS = { headerShown: false };

const renderBottomBar = props => (
  <>
    <HomeTimerBar />
    <BottomBar {...props} />
  </>
);

const HomeTabs = () => {
  const isAdmin = useSelector(selectIsAdmin);
  useBusinessSetup();

  return (
    <Tab.Navigator
      tabBar={renderBottomBar}
      screenOptions={TAB_OPTIONS}
      detachInactiveScreens={false}
    >
      {TABS.filter(tab => isAdmin || !tab.isAdminOnly).map(tab => (
        <Tab.Screen
          key={tab.name}
          name={tab.name}
          getComponent={tab.getComponent}
          options={{ icon: tab.icon }}
        />
      ))}
    </Tab.Navigator>
  );
};

function getScreens({ status, isSessionReady, isAdmin }) {
  if (status === 'signedOut') {
    return SIGNED_OUT_SCREENS;
  }
  if (!isSessionReady) {
    return TEMPORARY_PASSWORD_SCREENS;
  }
  return {
    Home: () => HomeTabs,
    ...USER_SCREENS,
    ...(isAdmin && ADMIN_SCREENS),
  };
}

const Navigator = () => {
  const theme = useNavigationTheme();
  const openRequest = useOpenRequest();
  const status = useSelector(selectSessionStatus);
  const isSessionReady = useSelector(selectIsSessionReady);
  const isAdmin = useSelector(selectIsAdmin);

  if (status === 'starting' || status === 'failed') {
    return <LaunchScreen hasFailed={status === 'failed'} />;
  }

  const screens = getScreens({ status, isSessionReady, isAdmin });
  // Without the key, a signed-in screen would go on rendering, with no user, while it slides away.
  return (
    <NavigationContainer key={status} theme={theme}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        detachInactiveScreens={false}
      >
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      <NotificationOpener {...openRequest} />
    </NavigationContainer>
  );
};

export default Navigator;
