export const getWebAppUrl = () => `${window.location.origin}/`;
