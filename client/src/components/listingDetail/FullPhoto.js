import { resolveApiUrl } from "../../services/api/apiClient";
import { ListingPhoto } from "../shared/ListingPhoto";

/** A full-size photo that shows its thumbnail, which a card has usually cached, while it loads. */
export function FullPhoto({ photo, contentFit = "cover", ...photoProps }) {
  return (
    <ListingPhoto
      url={photo.url}
      contentFit={contentFit}
      placeholder={{ uri: resolveApiUrl(photo.thumbnailUrl) }}
      placeholderContentFit={contentFit}
      {...photoProps}
    />
  );
}
