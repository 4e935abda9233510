import { STACK_ROUTES, TABS } from './routes';

function mapPathsByName(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export const linking = {
  prefixes: ['scrubfolio://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPathsByName(TABS) }, ...mapPathsByName(STACK_ROUTES) },
  },
};
