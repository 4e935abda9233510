import { OrganizationScreen } from './screens/OrganizationScreen';

export const organizationRoutes = [
  {
    name: 'Organization',
    path: 'organization',
    section: 'Organization',
    component: OrganizationScreen,
  },
];
