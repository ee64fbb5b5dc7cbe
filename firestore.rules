rules_version = '2';

// Everything not allowed here is denied. Cloud Functions use the Admin SDK, which bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isAcceptedStaff(storeId) {
      let path = /databases/$(database)/documents/staff_members/$(storeId + '_' + request.auth.uid);
      return isSignedIn() && exists(path) && get(path).data.accepted == true;
    }

    function isStoreOwner(storeId) {
      return isSignedIn()
        && get(/databases/$(database)/documents/stores/$(storeId)).data.owner_id == request.auth.uid;
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    // The same names as STAFF_READABLE_COLLECTIONS in domain/src/collections.ts.
    function isStaffReadable(collectionName) {
      return collectionName in [
        'alerts', 'broadcast_statuses', 'broadcasts', 'channels', 'chat_messages', 'chat_mutes',
        'chat_relays', 'daily_sales', 'link_requests', 'link_summaries', 'main_page_sections', 'members',
        'order_summaries', 'orders', 'point_ledger', 'products', 'settlements', 'short_clips',
        'staff_members', 'stores', 'subscriptions'
      ];
    }

    match /{collectionName}/{documentId} {
      allow read: if isStaffReadable(collectionName) && isAcceptedStaff(resource.data.store_id);
      // A listener may open before its document is created, and must survive the document's deletion.
      allow get: if isStaffReadable(collectionName) && isSignedIn() && resource == null;
    }

    // A user finds their store by querying their own memberships.
    match /staff_members/{staffMemberId} {
      allow read: if isSignedIn() && resource.data.user_id == request.auth.uid;
    }

    match /supplier_items/{supplierItemId} {
      allow read: if isSignedIn();
    }

    match /supplier_brands/{supplierBrandId} {
      allow read: if isSignedIn();
    }

    match /stores/{storeId} {
      allow update: if isSignedIn()
        && resource.data.owner_id == request.auth.uid
        && changesOnly(['name', 'logo_url', 'brand_color', 'sender_nickname'])
        && isText(request.resource.data.name, 40)
        && isText(request.resource.data.sender_nickname, 20)
        && request.resource.data.brand_color.matches('#[0-9A-Fa-f]{6}')
        && (request.resource.data.logo_url == null
          || (isText(request.resource.data.logo_url, 1000) && request.resource.data.logo_url.matches('https?://.+')));
    }

    match /main_page_sections/{sectionId} {
      allow update: if isStoreOwner(resource.data.store_id)
        && changesOnly(['position', 'visible'])
        && request.resource.data.position in [0, 1, 2, 3]
        && request.resource.data.position is int
        && request.resource.data.visible is bool;
    }
  }
}
