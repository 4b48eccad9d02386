import { createContext } from 'react';

/** What a Screen or a Sheet tells the ContentScrollView inside it. */
type ScrollContainer = {
  /** Added to the content's bottom padding, where the scroll view extends under the home indicator. */
  bottomInset: number;
  hasFooter: boolean;
  onHeadingHiddenChange?: (isHidden: boolean) => void;
};

export const ScrollContainerContext = createContext<ScrollContainer>({ bottomInset: 0, hasFooter: false });

/** True once the heading at the top of a Screen's content has scrolled under the header. */
export const IsHeadingHiddenContext = createContext(false);
