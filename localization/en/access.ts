export const access = {
  access: { check: 'Check access' },
};
