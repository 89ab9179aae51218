export async function getRedirectUrl(url) {
  return (await fetch(url, { redirect: 'manual' })).headers.get('Location');
}

/** Answers the stand-in's consent page, and returns the URL at which the browser reaches the app. */
export async function answerConsentPage(authorizationUrl, decision) {
  return getRedirectUrl(await getRedirectUrl(`${authorizationUrl}&decision=${decision}`));
}
