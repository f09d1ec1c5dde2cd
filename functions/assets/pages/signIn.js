// The token is in the fragment, which the server never receives, so only the browser can hand it to the app.
const hasToken = /^#[\w-]+$/.test(window.location.hash);
const appLink = document.getElementById('app-link');
if (hasToken) appLink.href += window.location.hash;
appLink.hidden = !hasToken;
document.getElementById('incomplete-link').hidden = hasToken;
