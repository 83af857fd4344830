import { useSelector } from 'react-redux';
import Button from '../../Control/Button';
import Card from '../../Control/Card';
import Screen from '../../Control/Screen';
import SectionTitle from '../../Control/SectionTitle';
import SyncBanner from '../../Control/SyncBanner';
import Tabs from '../../Control/Tabs';
import { saveDeviceSettings } from '../../Controller/deviceSettings';
import { useAction } from '../../Hooks/useAction';
import {
  selectCurrentUser,
  selectIsAdmin,
  selectThemeMode,
} from '../../Redux/selectors';
import PermissionBanner from '../Notifications/Control/PermissionBanner';
import UserCard from '../Users/Items/UserCard';
import LinkSection from './Page/LinkSection';
import { PROFILE_SECTIONS } from './profileLinks';
import { useSignOut } from './useSignOut';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const ProfileScreen = () => {
  const user = useSelector(selectCurrentUser);
  const isAdmin = useSelector(selectIsAdmin);
  const themeMode = useSelector(selectThemeMode);
  const runAction = useAction();
  const signOut = useSignOut();
  const sections = PROFILE_SECTIONS.filter(
    section => isAdmin || !section.isAdminOnly,
  );

  return (
    <Screen title="Profile" banner={<SyncBanner />}>
      <PermissionBanner />
      <UserCard user={user} />
      {sections.map(({ title, links }) => (
        <LinkSection key={title} title={title} links={links} />
      ))}
      <SectionTitle>Theme</SectionTitle>
      <Card>
        <Tabs
          options={THEME_OPTIONS}
          value={themeMode}
          onChange={mode => runAction(saveDeviceSettings({ themeMode: mode }))}
        />
      </Card>
      <Button
        variant="dangerText"
        icon="logout"
        title="Sign out"
        onPress={signOut}
      />
    </Screen>
  );
};

export default ProfileScreen;
