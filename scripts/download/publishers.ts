export interface PublisherUrls {
  /** The products collection of the OS Downloads API. */
  ordnanceSurvey: string;
  /** The directory of Geofabrik's English county extracts. */
  geofabrik: string;
  /** ArcGIS feature layers. */
  nationalParks: string;
  accessLand: string;
}

export const PUBLISHER_URLS: PublisherUrls = {
  ordnanceSurvey: 'https://api.os.uk/downloads/v1/products',
  geofabrik: 'https://download.geofabrik.de/europe/united-kingdom/england',
  nationalParks:
    'https://services1.arcgis.com/ESMARspQHYMw9BZ9/arcgis/rest/services/NPARK_DEC_2022_GB_BFE_V3/FeatureServer/0',
  accessLand:
    'https://services.arcgis.com/JJzESW51TqeY9uat/arcgis/rest/services/CRoW_Act_2000_Access_Layer/FeatureServer/0',
};
