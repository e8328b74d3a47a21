export const DATA_USAGE =
  "data add FILE_OR_URL... | data list | data remove NAME... | data rebuild";
