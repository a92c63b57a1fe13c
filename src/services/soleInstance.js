// A phone runs one copy of the app, so there is never another to wait for. See soleInstance.web.js.

export async function becomeSoleInstance() {}
