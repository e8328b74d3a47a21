/** The browser's map. Its ground is the theme's `field`. */
export const lightMapColors = {
  water: "#C9DFF2",
  waterText: "#3A638A",
  park: "#DCEFDF",
  wood: "#E5EFE4",
  parkText: "#3D6E4E",
  street: "#FFFFFF",
  streetEdge: "#CFCFD6",
  highway: "#FFF1D2",
  highwayEdge: "#E8D3A4",
  path: "#C4C4CC",
  railway: "#B4B4BC",
};

export const darkMapColors: typeof lightMapColors = {
  water: "#15283F",
  waterText: "#86ABD2",
  park: "#20352A",
  wood: "#232F2A",
  parkText: "#8DBE9F",
  street: "#42424B",
  streetEdge: "#1E1E23",
  highway: "#5A5140",
  highwayEdge: "#1E1E23",
  path: "#50505A",
  railway: "#5E5E68",
};
