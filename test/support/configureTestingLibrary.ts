import { configure } from '@testing-library/react-native/pure';

// Screens wait for real SQLite and real files, which can be slow on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });
