/** Signs in through the Sign-in screen, with the code that reaches the server's SMTP inbox. */
export const signInByEmail = async (page, server, email) => {
  const messagePromise = server.inbox.waitForMessage(email);
  await page.getByLabel('Work email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const { code } = await messagePromise;
  await page.getByLabel('Sign-in code').fill(code);
};
