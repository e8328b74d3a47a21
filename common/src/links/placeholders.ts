import { foldText } from "../fold";

const anyOf = (phrases: string) =>
  new Set(phrases.split(/\s*[|\n]\s*/).map(foldText));

/** What the map apps call a pin that has no name. */
const NAMELESS = anyOf(`dropped pin | marked location | pinned location
  my location | current location | your location | my position | unknown place
  shared location | map point | gesetzte markierung | gesetzte stecknadel
  stecknadel | markierter ort | markierter standort | mein standort
  aktueller standort | repère placé | repère | lieu marqué | position marquée
  ma position | position actuelle | marcador | marcador colocado | pin colocado
  chincheta | chincheta colocada | alfiler colocado | ubicación marcada
  ubicación señalada | mi ubicación | ubicación actual | segnaposto
  segnaposto inserito | segnaposto posizionato | posizione contrassegnata
  la mia posizione | posizione attuale | alfinete inserido | alfinete
  alfinete colocado | marcador inserido | local marcado | localização marcada
  minha localização | localização atual | geplaatste speld | geplaatste pin
  gemarkeerde locatie | mijn locatie | huidige locatie | upuszczona pinezka
  wstawiona pinezka | pinezka | oznaczone miejsce | placerad nål | markerad plats
  bırakılan iğne | bırakılan raptiye | işaretli konum | метка | маркер
  установленная метка | отмеченная геопозиция | точка на карте
  моё местоположение | ドロップされたピン | ドロップしたピン | 指定した地点
  マークされた場所 | マークした位置情報 | 現在地 | 已放置的图钉 | 放置的图钉
  已放置图钉 | 放置的大头针 | 标记的位置 | 我的位置 | 当前位置 | 已放置圖釘
  放置的圖釘 | 已放置的圖釘 | 標示的位置 | 目前位置 | 고정된 핀 | 핀 고정
  지정한 위치 | 표시된 위치 | 내 위치 | 현재 위치 | หมุดที่ปักไว้ | ghim đã thả
  đã ghim | pin dipasang | pin yang dipasang | دبوس مثبت | دبوس مثبّت`);

export const isPlaceholder = (text: string) =>
  NAMELESS.has(foldText(text)) || /^place_id:/i.test(text);

/** What people search a map for when they mean no place in particular. */
const KINDS_OF_PLACE = anyOf(`restaurant | food | eat | dinner | lunch | brunch
  breakfast | cafe | coffee | coffee shop | bar | pub | hotel | hostel | museum
  park | beach | beaches | pharmacy | pharmacies | atm | bank | gas | gas station
  petrol station | parking | supermarket | grocery | groceries | grocery store
  shopping | things to do | attraction | tourist attraction | sights | pizza
  sushi | ramen | tapas | bakery | bakeries | ice cream | takeout | toilet
  transit | train station | camping | restaurante | ristorante | ristoranti
  hoteles | alberghi | museo | musée | museen | farmacia | pharmacie | apotheke
  supermercado | supermarché | supermarkt | tankstelle | sehenswürdigkeiten
  レストラン | ホテル | カフェ | ラーメン | コンビニ | 餐厅 | 餐廳 | 酒店 | 맛집 | 음식점
  카페 | рестораны | кафе | отели`);
const QUALITY =
  /^(?:(?:best|good|cheap|top|nearby|vegan|vegetarian|italian|chinese|indian|thai|japanese|mexican|french|seafood|sushi|rooftop) )+/;
const WHEREABOUTS = / (?:near|nearby|in|around|open now)\b.*$/;

/** "restaurants", "best coffee near me", "hotels in Kyoto". */
export function isKindOfPlace(text: string): boolean {
  const kind = foldText(text).replace(WHEREABOUTS, "").replace(QUALITY, "");
  return KINDS_OF_PLACE.has(kind) || KINDS_OF_PLACE.has(kind.replace(/s$/, ""));
}
