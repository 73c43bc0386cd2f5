export interface ClassScreen {
  classId: string;
  isDashboard: boolean;
}

interface ScreenRegistry {
  /** Returns the function that unregisters `screen`. */
  registerScreen: (screen: ClassScreen) => () => void;
  hasOpenScreen: () => boolean;
  listDashboardClassIds: () => string[];
  /** Returns the class of the newest open screen or, if none is open, of the last one closed. */
  getLastOpenedClassId: () => string | null;
}

export function createScreenRegistry(onChange: () => void): ScreenRegistry {
  let openScreens: ClassScreen[] = [];
  let lastOpenedClassId: string | null = null;

  function setOpenScreens(screens: ClassScreen[]): void {
    openScreens = screens;
    lastOpenedClassId = screens.at(-1)?.classId ?? lastOpenedClassId;
    onChange();
  }

  return {
    registerScreen: ({ classId, isDashboard }) => {
      const registration = { classId, isDashboard };
      setOpenScreens([...openScreens, registration]);
      return () => setOpenScreens(openScreens.filter((screen) => screen !== registration));
    },
    hasOpenScreen: () => openScreens.length > 0,
    listDashboardClassIds: () =>
      openScreens.filter(({ isDashboard }) => isDashboard).map(({ classId }) => classId),
    getLastOpenedClassId: () => lastOpenedClassId,
  };
}
