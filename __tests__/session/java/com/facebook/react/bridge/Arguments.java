package com.facebook.react.bridge;

import harness.Json;
import java.util.List;
import java.util.Map;

public final class Arguments {
    public static WritableNativeMap makeNativeMap(Map<String, ?> values) {
        WritableNativeMap map = new WritableNativeMap();
        if (values != null) map.json = Json.write(values);
        return map;
    }

    public static WritableNativeArray makeNativeArray(List<?> values) {
        WritableNativeArray array = new WritableNativeArray();
        if (values != null) array.json = Json.write(values);
        return array;
    }
}
