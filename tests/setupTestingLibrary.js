const { configure } = require('@testing-library/react-native');

// The first render of a file loads the app's modules, which can take seconds on a busy machine.
configure({ asyncUtilTimeout: 15_000 });
