import Constants from "expo-constants";
import { useEffect, useEffectEvent, useRef } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, {
  type LatLng as Coordinate,
  Marker,
  Polyline,
} from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import { CAPTION } from "@/domain/map/captions";
import type { Viewport } from "@/domain/map/viewport";
import { durationMs } from "@/ui/tokens/motion";
import Caption from "./Caption";
import MapNotice from "./MapNotice";
import type { MapMarker, MapProps } from "./surface";

const toCoordinate = ({ lat, lng }: { lat: number; lng: number }) => ({
  latitude: lat,
  longitude: lng,
});
const toPoint = ({ latitude, longitude }: Coordinate) => ({
  lat: latitude,
  lng: longitude,
});
const toRegion = (view: Viewport) => ({
  ...toCoordinate(view),
  latitudeDelta: view.latSpan,
  longitudeDelta: view.lngSpan,
});

const keyOf = ({ id, caption }: MapMarker) => `${id}/${caption}`;
/** A marker that changes its place among the others is taken off the map and added again. */
const inStableOrder = (markers: readonly MapMarker[]) =>
  [...markers].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));

export default function MapSurface({
  focus,
  markers,
  lines,
  isStill,
  onViewChange,
  onPress,
  onLongPress,
}: MapProps) {
  const map = useRef<MapView>(null);
  const duration = useReducedMotion() || isStill ? 1 : durationMs.slow;
  // iOS drops the event of a move that it does not animate, or has not drawn.
  const assumeView = useEffectEvent(() => onViewChange?.(focus));
  useEffect(() => {
    assumeView();
    map.current?.animateToRegion(toRegion(focus), duration);
  }, [focus, duration]);

  // Google's map crashes the app when it has no key.
  if (
    Platform.OS === "android" &&
    !Constants.expoConfig?.extra?.hasAndroidMapKey
  )
    return (
      <MapNotice message="This build has no Google Maps key, so it can't draw maps. Search and typed coordinates still work." />
    );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(focus)}
      scrollEnabled={!isStill}
      zoomEnabled={!isStill}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // On Android, a tap on one of Google's own sights would not reach `onPress`.
      poiClickEnabled={false}
      onRegionChangeComplete={region =>
        onViewChange?.({
          ...toPoint(region),
          latSpan: region.latitudeDelta,
          // Android's width is negative across the date line.
          lngSpan:
            region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0),
        })
      }
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press")
          onPress?.(toPoint(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) =>
        onLongPress?.(toPoint(nativeEvent.coordinate))
      }
    >
      {lines?.map(({ points, color }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(toCoordinate)}
          strokeColor={color}
          strokeWidth={2}
          lineDashPattern={[8, 6]}
        />
      ))}
      {inStableOrder(markers).map(marker => (
        <Marker
          key={keyOf(marker)}
          accessibilityLabel={marker.label}
          coordinate={toCoordinate(marker)}
          anchor={{ x: 0.5, y: 0.5 }}
          stopPropagation
          zIndex={marker.isRaised ? 1 : 0}
          draggable={marker.onDragEnd !== undefined}
          onPress={marker.onPress}
          onDragEnd={({ nativeEvent }) =>
            marker.onDragEnd?.(toPoint(nativeEvent.coordinate))
          }
        >
          {/* A marker takes its size from its first child, which must not be flattened away. */}
          <View
            collapsable={false}
            style={!!marker.caption && styles.captioned}
          >
            {marker.view}
            {!!marker.caption && <Caption text={marker.caption} />}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  // Android draws only what lies inside a marker, whose middle is its point.
  captioned: {
    width: CAPTION.maxWidth,
    height: 2 * (CAPTION.top + CAPTION.height),
    alignItems: "center",
    justifyContent: "center",
  },
});
