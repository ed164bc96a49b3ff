rules_version = '2';

// Anything without a rule is denied. Cloud Functions bypass these rules and
// are the only writers of everything except preferences and device tokens.
service cloud.firestore {
  match /databases/{database}/documents {
    // Firebase issues a token after the password alone. Only mfaVerify adds
    // the sessionId claim, and deleting the session document revokes it.
    function hasLiveSession() {
      let session = get(
        /databases/$(database)/documents/sessions/$(request.auth.token.sessionId)
      ).data;
      return session.userId == request.auth.uid
        && session.expiresAt > request.time.toMillis();
    }

    function isOwner(userId) {
      return request.auth != null
        && request.auth.uid == userId
        && 'sessionId' in request.auth.token
        && hasLiveSession();
    }

    match /{collection}/{documentId} {
      allow read: if collection in [
        'assets',
        'candles',
        'feePlans',
        'heartbeat',
        'holidays',
        'leaderboards',
        'leagueSeasons',
        'markets',
        'orderbook',
        'recentTrades',
        'supportContacts',
        'tickers'
      ];

      allow read: if collection in [
        'addressBook',
        'balances',
        'bankAccountChanges',
        'enquiries',
        'fills',
        'kycSubmissions',
        'leagueEntries',
        'notifications',
        'orders',
        'portfolioHistories',
        'priceAlerts',
        'sessions',
        'signInEvents',
        'tradingDays',
        'transfers'
      ] && isOwner(resource.data.userId);
    }

    match /users/{userId} {
      allow get: if isOwner(userId);
    }

    match /preferences/{userId} {
      function isValidMarketIdList(marketIds) {
        return marketIds is list
          && marketIds.size() <= 500
          && marketIds.join(',').matches('([a-z0-9]{2,10}_krw,?)*');
      }

      function isValidPreferences(preferences) {
        return preferences.keys().hasOnly(
            ['id', 'userId', 'favouriteMarketIds', 'language']
          )
          && preferences.id == userId
          && preferences.userId == userId
          && isValidMarketIdList(preferences.get('favouriteMarketIds', []))
          && preferences.get('language', 'ko') in ['en', 'ko'];
      }

      allow get: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && isValidPreferences(request.resource.data);
    }

    match /deviceTokens/{tokenId} {
      function isValidDeviceToken(deviceToken) {
        return deviceToken.keys().hasOnly(
            ['id', 'userId', 'token', 'platform', 'prefs', 'updatedAt']
          )
          && deviceToken.token.matches('[A-Za-z0-9:_-]{8,256}')
          && deviceToken.id == tokenId
          && tokenId == deviceToken.userId + '_' + deviceToken.token
          && deviceToken.platform in ['ios', 'android', 'web']
          && deviceToken.prefs.keys().hasOnly(['fills', 'transfers', 'league'])
          && deviceToken.prefs.fills is bool
          && deviceToken.prefs.transfers is bool
          && deviceToken.prefs.league is bool
          && deviceToken.updatedAt is int;
      }

      allow read, delete: if isOwner(resource.data.userId);
      allow create, update: if isOwner(request.resource.data.userId)
        && isValidDeviceToken(request.resource.data);
    }
  }
}
