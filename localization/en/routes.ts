export const routes = {
  routes: { title: 'Routes' },
};
