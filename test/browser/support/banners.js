/** Runs in the page. Keeps each notification that the browser accepts, since no test can see one. */
const recordNotifications = () => {
  window.shownBanners = [];
  window.Notification = class extends Notification {
    constructor(...parameters) {
      super(...parameters);
      window.shownBanners.push(this);
    }
  };
};

/** Grants the notification permission to the open `page`, and records what it shows from now on. */
export const allowBanners = async (page) => {
  await page.context().grantPermissions(['notifications']);
  await page.context().addInitScript(recordNotifications);
  await page.evaluate(recordNotifications);
};

export const listBannerTitles = (page) =>
  page.evaluate(() => window.shownBanners.map(({ title }) => title));

export const clickLatestBanner = (page) =>
  page.evaluate(() => window.shownBanners.at(-1).dispatchEvent(new Event('click')));
