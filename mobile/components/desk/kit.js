// Filled by `openDesk` before any other module of the desk runs. shell/deskKit.ts says why.
module.exports = {};
