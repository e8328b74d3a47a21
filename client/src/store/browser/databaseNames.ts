export const DATABASE_NAME = "savedPlaces";
export const TABLE_NAME = "values";
