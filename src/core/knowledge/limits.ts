export const MAX_TITLE_LENGTH = 200;
export const MAX_CATEGORY_NAME_LENGTH = 60;
export const MAX_TOPIC_LENGTH = 40;
export const MAX_TOPICS_PER_SOURCE = 12;

/** In UTF-16 code units. A 1,000-page textbook has about 3,000,000. */
export const MAX_BODY_LENGTH = 20_000_000;
/** A native text field lays out its whole value on each keystroke. */
export const MAX_EDITABLE_BODY_LENGTH = 200_000;

export const MAX_PDF_PAGE_COUNT = 5_000;
/** Android's extractor needs a Java heap of about twice the PDF's size, and some phones allow only 256 MB. */
export const MAX_FILE_BYTES = { text: 20_000_000, pdf: 100_000_000, image: 100_000_000 };
