export const LAUNCH_PARAMETERS = new URLSearchParams(location.search);

// The router reads the URL when it is imported. It would keep the parameters, and a reload would
// then apply the scenario again and discard what was recorded.
history.replaceState(null, '', location.pathname);
