import "react-native-gesture-handler/jestSetup";

import fc from "fast-check";

fc.configureGlobal({ seed: 20270108 });

jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));
