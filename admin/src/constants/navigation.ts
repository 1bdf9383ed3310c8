import type { IconType } from 'react-icons';
import {
  MdBarChart,
  MdDashboard,
  MdDelete,
  MdFlag,
  MdLocalShipping,
  MdMap,
  MdNotifications,
  MdPeople,
  MdRoute,
  MdSettings,
  MdUploadFile,
  MdVpnKey,
  MdWarehouse,
} from 'react-icons/md';

interface NavigationGroup {
  title: string;
  items: { path: string; label: string; icon: IconType }[];
}

export const NAVIGATION_GROUPS: NavigationGroup[] = [
  {
    title: 'Operate',
    items: [
      { path: '/', label: 'Overview', icon: MdDashboard },
      { path: '/containers', label: 'Containers', icon: MdDelete },
      { path: '/plans', label: 'Plans', icon: MdRoute },
      { path: '/alerts', label: 'Alerts', icon: MdNotifications },
      { path: '/reports', label: 'Reports', icon: MdFlag },
      { path: '/statistics', label: 'Statistics', icon: MdBarChart },
    ],
  },
  {
    title: 'Set up',
    items: [
      { path: '/import', label: 'Import', icon: MdUploadFile },
      { path: '/people', label: 'People', icon: MdPeople },
      { path: '/teams', label: 'Teams and zones', icon: MdMap },
      { path: '/vehicles', label: 'Vehicles', icon: MdLocalShipping },
      { path: '/sites', label: 'Sites', icon: MdWarehouse },
      { path: '/api-keys', label: 'API keys', icon: MdVpnKey },
      { path: '/settings', label: 'Settings', icon: MdSettings },
    ],
  },
];
