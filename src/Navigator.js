import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import CameraScreen from './Component/Attachments/CameraScreen';
import PhotoViewerScreen from './Component/Attachments/PhotoViewerScreen';
import AuditLogScreen from './Component/Audit/AuditLogScreen';
import BusinessScreen from './Component/Business/BusinessScreen';
import CustomerScreen from './Component/Customers/CustomerScreen';
import EditCustomerScreen from './Component/Customers/EditCustomerScreen';
import MergeCustomerScreen from './Component/Customers/MergeCustomerScreen';
import ImportScreen from './Component/Import/ImportScreen';
import InvoiceScreen from './Component/Invoice/InvoiceScreen';
import LaunchScreen from './Component/Launch/LaunchScreen';
import BlockedSendersScreen from './Component/Mailbox/BlockedSendersScreen';
import MailboxScreen from './Component/Mailbox/MailboxScreen';
import SetAsideMailScreen from './Component/Mailbox/SetAsideMailScreen';
import CashEntriesScreen from './Component/Money/CashEntriesScreen';
import ExportScreen from './Component/Money/ExportScreen';
import MoneyScreen from './Component/Money/MoneyScreen';
import UninvoicedWorkScreen from './Component/Money/UninvoicedWorkScreen';
import UnpaidInvoicesScreen from './Component/Money/UnpaidInvoicesScreen';
import NoteScreen from './Component/Notes/NoteScreen';
import NotificationListScreen from './Component/Notifications/NotificationListScreen';
import NotificationOpener from './Component/Notifications/NotificationOpener';
import NotificationSettingsScreen from './Component/Notifications/NotificationSettingsScreen';
import PartsScreen from './Component/Parts/PartsScreen';
import PriceListScreen from './Component/Parts/PriceListScreen';
import PaymentDetailScreen from './Component/Payment/PaymentDetailScreen';
import PaymentScreen from './Component/Payment/PaymentScreen';
import ChangePasswordScreen from './Component/Profile/ChangePasswordScreen';
import DevicesScreen from './Component/Profile/DevicesScreen';
import ProfileScreen from './Component/Profile/ProfileScreen';
import SignatureScreen from './Component/Profile/SignatureScreen';
import NewQuoteScreen from './Component/Quotes/NewQuoteScreen';
import QuoteScreen from './Component/Quotes/QuoteScreen';
import ScheduleScreen from './Component/Schedule/ScheduleScreen';
import ReplyScreen from './Component/Reply/ReplyScreen';
import SavedReplyListScreen from './Component/Reply/SavedReplyListScreen';
import SavedReplyScreen from './Component/Reply/SavedReplyScreen';
import ChoosePasswordScreen from './Component/SignIn/ChoosePasswordScreen';
import SignInCodeScreen from './Component/SignIn/SignInCodeScreen';
import SignInScreen from './Component/SignIn/SignInScreen';
import SyncScreen from './Component/Sync/SyncScreen';
import TicketDetailScreen from './Component/TicketDetail/TicketDetailScreen';
import EditTicketScreen from './Component/TicketForm/EditTicketScreen';
import NewTicketScreen from './Component/TicketForm/NewTicketScreen';
import DuplicateTicketScreen from './Component/Tickets/DuplicateTicketScreen';
import TicketListScreen from './Component/Tickets/TicketListScreen';
import EditUserScreen from './Component/Users/EditUserScreen';
import NewUserScreen from './Component/Users/NewUserScreen';
import UserListScreen from './Component/Users/UserListScreen';
import UserScreen from './Component/Users/UserScreen';
import HomeTimerBar from './Component/TimeLog/Control/HomeTimerBar';
import TimeEntryScreen from './Component/TimeLog/TimeEntryScreen';
import TimeLogScreen from './Component/TimeLog/TimeLogScreen';
import TimerScreen from './Component/TimeLog/TimerScreen';
import PayrollScreen from './Component/Timesheet/PayrollScreen';
import TimesheetDayScreen from './Component/Timesheet/TimesheetDayScreen';
import TimesheetScreen from './Component/Timesheet/TimesheetScreen';
import BottomBar from './Control/BottomBar';
import { useBusinessSetup } from './Hooks/useBusinessSetup';
import { useNavigationTheme } from './Hooks/useNavigationTheme';
import {
  selectIsAdmin,
  selectIsSessionReady,
  selectSessionStatus,
} from './Redux/selectors';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

// Each is `{ name, icon, component, isAdminOnly }`.
const TABS = [
  // Everyone
  {
    name: 'Tickets',
    icon: 'clipboard-text-outline',
    component: TicketListScreen,
  },
  { name: 'Schedule', icon: 'calendar-outline', component: ScheduleScreen },
  { name: 'Timesheet', icon: 'clock-outline', component: TimesheetScreen },
  // Admins
  {
    name: 'Money',
    icon: 'cash-multiple',
    component: MoneyScreen,
    isAdminOnly: true,
  },
  // Settings
  { name: 'Profile', icon: 'account-circle-outline', component: ProfileScreen },
];

const SIGNED_OUT_SCREENS = {
  SignIn: SignInScreen,
  SignInCode: SignInCodeScreen,
};

const TEMPORARY_PASSWORD_SCREENS = { ChoosePassword: ChoosePasswordScreen };

const USER_SCREENS = {
  // Tickets
  TicketDetail: TicketDetailScreen,
  NewTicket: NewTicketScreen,
  EditTicket: EditTicketScreen,
  DuplicateTicket: DuplicateTicketScreen,
  Note: NoteScreen,
  // Customers
  Customer: CustomerScreen,
  EditCustomer: EditCustomerScreen,
  // Replies
  Reply: ReplyScreen,
  // Attachments
  Camera: CameraScreen,
  PhotoViewer: PhotoViewerScreen,
  // Time
  TimeLog: TimeLogScreen,
  Timer: TimerScreen,
  TimeEntry: TimeEntryScreen,
  TimesheetDay: TimesheetDayScreen,
  // Parts and quotes
  Parts: PartsScreen,
  NewQuote: NewQuoteScreen,
  Quote: QuoteScreen,
  // Money
  Payment: PaymentScreen,
  PaymentDetail: PaymentDetailScreen,
  Invoice: InvoiceScreen,
  // Profile
  Signature: SignatureScreen,
  Devices: DevicesScreen,
  ChangePassword: ChangePasswordScreen,
  // Notifications and sync
  Notifications: NotificationListScreen,
  NotificationSettings: NotificationSettingsScreen,
  Sync: SyncScreen,
};

const ADMIN_SCREENS = {
  // Customers
  MergeCustomer: MergeCustomerScreen,
  // Team and business
  Users: UserListScreen,
  User: UserScreen,
  NewUser: NewUserScreen,
  EditUser: EditUserScreen,
  Business: BusinessScreen,
  PriceList: PriceListScreen,
  AuditLog: AuditLogScreen,
  Import: ImportScreen,
  // Mailbox
  Mailbox: MailboxScreen,
  SetAsideMail: SetAsideMailScreen,
  BlockedSenders: BlockedSendersScreen,
  SavedReplies: SavedReplyListScreen,
  SavedReply: SavedReplyScreen,
  // Accounts
  UnpaidInvoices: UnpaidInvoicesScreen,
  UninvoicedWork: UninvoicedWorkScreen,
  CashEntries: CashEntriesScreen,
  Export: ExportScreen,
  Payroll: PayrollScreen,
  PayrollTimesheet: TimesheetScreen,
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
          component={tab.component}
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
  return { Home: HomeTabs, ...USER_SCREENS, ...(isAdmin && ADMIN_SCREENS) };
}

const Navigator = () => {
  const theme = useNavigationTheme();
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
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <NotificationOpener />
    </NavigationContainer>
  );
};

export default Navigator;
