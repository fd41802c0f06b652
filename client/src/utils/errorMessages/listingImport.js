export const listingImportErrorMessages = {
  "file.content_too_large":
    "This file is too large to read. Copy only your listings into a new spreadsheet.",
  "file.header_missing":
    "We couldn't find the column names. Add a row with names like title, address and price above your listings.",
  "file.duplicate_column":
    "Two columns hold the same detail, like price and rent. Remove or rename one of them.",
  "file.not_utf8":
    "We can't read this file's text. Save it as CSV UTF-8 or as an Excel workbook (.xlsx).",
  "file.unclosed_quote":
    "A quotation mark in this file is never closed. Open it in a spreadsheet app, check it and save it again.",
  "file.unreadable":
    "We can't open this file. Save it as CSV UTF-8 or as an Excel workbook (.xlsx).",
};
